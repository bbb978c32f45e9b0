export { CheckHistoryScreen as default } from '@/screens/check/CheckHistoryScreen';
