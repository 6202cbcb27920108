import { create } from 'zustand';
import { type Permission, notifications } from '@/lib/notifications';

const useStore = create<{ permission?: Permission }>(() => ({}));

/** Whether this device may show notifications. Undefined until the system has answered. */
export const usePermission = () => useStore((state) => state.permission);

export async function checkPermission() {
  const permission = await notifications.permission();
  useStore.setState({ permission });
  return permission;
}

/** Call it straight from a tap that explains why, since browsers ignore any other request. */
export async function askPermission() {
  await notifications.ask();
  return checkPermission();
}
