export { ObjectsScreen as default } from '@/features/objects/presentation/objects-screen';
