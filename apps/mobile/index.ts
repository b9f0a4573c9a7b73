import { registerApp } from './src/app/registerApp';
import { createNativeServices } from './src/native/createNativeServices';

registerApp(createNativeServices());
