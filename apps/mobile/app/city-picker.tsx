export { CityPickerScreen as default } from '@/features/cities/CityPickerScreen';
