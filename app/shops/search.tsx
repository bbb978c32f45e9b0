export { MunicipalitySearchScreen as default } from '@/screens/shops/MunicipalitySearchScreen';
