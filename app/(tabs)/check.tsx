export { CheckListScreen as default } from '@/screens/check/CheckListScreen';
