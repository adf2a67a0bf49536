import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

const IOS_BUILT_IN_CATEGORY = 'MicrophoneBuiltIn';
/** A wired headset, a USB device and a USB headset: the inputs that Android prefers. */
const ANDROID_EXTERNAL_CATEGORIES = ['Wired Headset', 'Other (11)', 'Other (22)'];

/** True when capture would come from anything but the built-in microphone. */
export async function isExternalInputInUse(): Promise<boolean> {
  const { currentInputs, availableInputs } = await AudioManager.getDevicesInfo();
  return Platform.OS === 'ios'
    ? currentInputs.some(({ category }) => category !== IOS_BUILT_IN_CATEGORY)
    : availableInputs.some(({ category }) => ANDROID_EXTERNAL_CATEGORIES.includes(category));
}

/** Needs an active session. Android has no such port and cannot choose its input. */
export async function selectBuiltInInput(): Promise<void> {
  const { availableInputs } = await AudioManager.getDevicesInfo();
  const builtInInput = availableInputs.find(({ category }) => category === IOS_BUILT_IN_CATEGORY);
  if (builtInInput) await AudioManager.setInputDevice(builtInInput.id);
}
