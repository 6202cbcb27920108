export { AppFrame as default } from '@/components/shell/AppFrame';
export { CrashPage as ErrorBoundary } from '@/components/shell/CrashPage';
