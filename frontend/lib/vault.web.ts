const KEY = 'sign-in';

export const vault: typeof import('./vault').vault = {
  read: async () => localStorage.getItem(KEY),
  write: async (value) => localStorage.setItem(KEY, value),
  clear: async () => localStorage.removeItem(KEY),
  onChange: (hear) =>
    window.addEventListener('storage', ({ key, newValue }) => key === KEY && hear(newValue)),
};
