export { SavedCheckScreen as default } from '@/screens/check/SavedCheckScreen';
