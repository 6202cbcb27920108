import { create } from 'zustand';

/** Carries an address from Sign in to Forgotten password. As a parameter it would stay in the browser's history. */
export const useTypedEmail = create(() => ({ email: '' }));
