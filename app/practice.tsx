export { PracticeScreen as default } from '@/pages/practice/practice-screen';
