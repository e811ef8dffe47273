export { BuyFeaturesScreen as default } from '@/features/licence/presentation/buy-features-screen';
