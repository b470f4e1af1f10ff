import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useBrowserBack, useDesign } from '../design-system';

const Stack = createNativeStackNavigator();

/** A stack of `screens` by route name, opening on the first. */
export function StackOf({ screens }) {
  const navigation = useNavigationContainerRef();
  const [canGoBack, setCanGoBack] = useState(false);
  useBrowserBack(canGoBack, () => navigation.goBack());

  return (
    <NavigationContainer
      ref={navigation}
      onStateChange={() => setCanGoBack(navigation.canGoBack())}
      theme={useDesign().navigation}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
