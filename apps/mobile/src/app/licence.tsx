// The target of a northing://licence?key=… link.
export { BuyFeaturesScreen as default } from '@/features/licence/presentation/buy-features-screen';
