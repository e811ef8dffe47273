export { RangeFinderScreen as default } from '@/features/range-finder/presentation/range-finder-screen';
