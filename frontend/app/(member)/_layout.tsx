export { MemberFrame as default } from '@/components/shell/MemberFrame';
