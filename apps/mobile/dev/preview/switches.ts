export const SWITCH_LABELS = {
  airplaneMode: 'Airplane mode',
  storageFull: 'Storage is full',
  stalledQueries: 'Stall the local database',
  camera: 'Deny the camera',
  photos: 'Deny photos',
  notifications: 'Deny notifications',
  notificationsUnrequested: 'Notifications not requested yet',
};

export type SwitchName = keyof typeof SWITCH_LABELS;

// Session storage belongs to one browser tab and survives a reload. A change fires `storage` in the phone's frame.

export function isSwitchOn(name: SwitchName): boolean {
  return sessionStorage.getItem(`switch:${name}`) === 'true';
}

export function setSwitch(name: SwitchName, isOn: boolean): void {
  sessionStorage.setItem(`switch:${name}`, String(isOn));
}
