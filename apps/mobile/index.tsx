/** The phone entry: the real adapters, each over its native library. */
import * as DateTimePicker from '@react-native-community/datetimepicker';
import { registerRootComponent } from 'expo';
import * as Brightness from 'expo-brightness';
import * as Camera from 'expo-camera';
import * as Crypto from 'expo-crypto';
import * as Hardware from 'expo-device';
import * as DocumentPicker from 'expo-document-picker';
import * as FileSystem from 'expo-file-system';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Notifications from 'expo-notifications';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import * as SQLite from 'expo-sqlite';
import JailMonkey from 'jail-monkey';
import { AppState, BackHandler, Platform } from 'react-native';
import { createMMKV } from 'react-native-mmkv';
import { pbkdf2 } from 'react-native-quick-crypto';

import { App } from './src/App';
import { phoneBiometrics } from './src/device/biometrics';
import { phoneClock } from './src/device/clock';
import { phoneCrypto } from './src/device/crypto';
import { phoneDatabases } from './src/device/databases';
import { phoneDatePicker } from './src/device/datePicker';
import { phoneFiles } from './src/device/files';
import { phoneFlags } from './src/device/flags';
import { phoneKeystore } from './src/device/keystore';
import { phoneNotifier } from './src/device/notifier';
import { phonePhotos } from './src/device/photos';
import { phonePresence } from './src/device/presence';
import { phoneScanner } from './src/device/scanner';
import { phoneScreen } from './src/device/screen';
import { phoneSystem } from './src/device/system';
import type { Device } from './src/ports';

const os = Platform.OS === 'ios' ? 'ios' : 'android';

const device: Device = {
  keystore: phoneKeystore(SecureStore, FileSystem, os),
  biometrics: phoneBiometrics(SecureStore, LocalAuthentication, os),
  databases: phoneDatabases(SQLite, FileSystem),
  crypto: phoneCrypto(Crypto, pbkdf2),
  clock: phoneClock(Hardware),
  notifier: phoneNotifier(Notifications, os),
  presence: phonePresence(AppState, os),
  screen: phoneScreen(Brightness, KeepAwake, ScreenCapture, os),
  files: phoneFiles(FileSystem, DocumentPicker, Sharing),
  photos: phonePhotos(ImagePicker, ImageManipulator),
  flags: phoneFlags(createMMKV()),
  system: phoneSystem(JailMonkey, Linking, BackHandler),
  scanner: phoneScanner(Camera),
  DatePicker: phoneDatePicker(DateTimePicker, os),
};

registerRootComponent(() => <App device={device} />);
