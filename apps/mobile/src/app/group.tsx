export { GroupScreen as default } from '@/features/group/presentation/group-screen';
