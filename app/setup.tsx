export { SetupScreen as default } from '@/pages/setup/setup-screen';
