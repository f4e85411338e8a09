export { AppTabs as default } from '@/pages/tabs/app-tabs';
