export { RegisterPage as default } from '@/components/accounts/RegisterPage';
