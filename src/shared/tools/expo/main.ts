import { expo } from './expo-cli';

expo(process.argv.slice(2), { show: true });
