export { MenuOrderScreen as default } from '@/features/menu/presentation/menu-order-screen';
