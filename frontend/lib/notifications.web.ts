import type * as Phone from './notifications';

export const loadNotifications: typeof Phone.loadNotifications = async () => null;

// Browsers have these only over HTTPS, and an iPhone only once the app is on its home screen.
const isAvailable = () => 'Notification' in window && 'serviceWorker' in navigator;

/** Shown by the service worker, the only way that Android allows. public/notification-tap.js hears the tap. */
export const notifications: typeof Phone.notifications = {
  async permission() {
    if (!isAvailable()) return 'unavailable';
    return Notification.permission === 'default' ? 'unasked' : Notification.permission;
  },

  async ask() {
    if (isAvailable()) await Notification.requestPermission();
  },

  async show({ id, title, body, link }) {
    const worker = await navigator.serviceWorker.ready;
    await worker.showNotification(title, { body, tag: id, icon: '/icon-192.png', data: { link } });
  },

  onTap(open) {
    const take = ({ data }: MessageEvent) => data?.tapped && open(data.tapped);
    navigator.serviceWorker?.addEventListener('message', take);
    return () => navigator.serviceWorker?.removeEventListener('message', take);
  },
};
