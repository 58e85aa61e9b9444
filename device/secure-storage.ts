import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

// Secrets stay out of backups, and so off any other phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps the keychain of a deleted app, and would sign in whoever installs it next. This mark goes with the app.
const IN_USE_KEY = 'keychain-in-use';

/** Small secrets, in the phone's keychain. A key holds only letters, digits, `.`, `-` and `_`. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    return (await AsyncStorage.getItem(IN_USE_KEY)) ? SecureStore.getItemAsync(key, options) : null;
  },
  async setItem(key: string, value: string): Promise<void> {
    await SecureStore.setItemAsync(key, value, options);
    if (!(await AsyncStorage.getItem(IN_USE_KEY))) await AsyncStorage.setItem(IN_USE_KEY, 'yes');
  },
  removeItem: (key: string): Promise<void> => SecureStore.deleteItemAsync(key, options),
};
