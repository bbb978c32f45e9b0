import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TabBar } from '@/components/app/TabBar';
import { RidingOverlay } from '@/components/ride/RidingOverlay';
import { useStores } from '@/hooks/appContext';
import { TabBarContext } from '@/hooks/tabBarContext';

export function TabsLayout(): ReactElement {
  const isNoticeAccepted = useStore(useStores().settings, (state) => state.noticeAccepted);
  if (!isNoticeAccepted) return <Redirect href="/safety" />;

  return (
    <TabBarContext value>
      <Tabs
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          route.name === 'index' ? children : <RidingOverlay>{children}</RidingOverlay>
        }
      >
        <Tabs.Screen name="index" />
      </Tabs>
    </TabBarContext>
  );
}
