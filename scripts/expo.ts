// Usage: tsx scripts/expo.ts <project directory> <Expo CLI arguments…>
import { runExpo } from './expoCli';

const [projectPath = 'mobile', ...expoArguments] = process.argv.slice(2);
runExpo(projectPath, expoArguments);
