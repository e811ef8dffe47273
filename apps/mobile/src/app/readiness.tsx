export { ReadinessScreen as default } from '@/features/readiness/presentation/readiness-screen';
