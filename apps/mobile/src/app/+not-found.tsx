export { UnknownLinkScreen as default } from '@/core/navigation/unknown-link-screen';
