export { SettingsScreen as default } from '@/pages/settings/settings-screen';
