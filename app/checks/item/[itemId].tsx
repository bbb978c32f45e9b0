export { CheckItemScreen as default } from '@/screens/check/CheckItemScreen';
