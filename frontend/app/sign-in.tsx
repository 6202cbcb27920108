export { SignInPage as default } from '@/components/accounts/SignInPage';
