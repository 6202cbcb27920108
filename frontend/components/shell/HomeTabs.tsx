import { Tabs } from 'expo-router';
import { TabBar } from './TabBar';

export function HomeTabs() {
  return <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />;
}
