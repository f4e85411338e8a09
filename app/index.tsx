export { FirstScreen as default } from '@/pages/tabs/first-screen';
