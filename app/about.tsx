export { AboutScreen as default } from '@/pages/about/about-screen';
