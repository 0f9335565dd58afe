import { colours } from "@portal/domain/look";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const Tab = createBottomTabNavigator();

const RoleTabs = ({ layout: { tabs, screens } }) => {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: colours.ink,
    tabBarInactiveTintColor: colours.muted,
    tabBarLabelPosition: "below-icon",
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { fontSize: 11, lineHeight: 15 },
    tabBarStyle: { height: 60 + bottom, paddingTop: 4, borderTopColor: colours.hairline },
  };
  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {Object.entries(tabs)
        .filter(([name]) => screens[name])
        .map(([name, Icon]) => (
          <Tab.Screen
            key={name}
            name={name}
            component={screens[name].component}
            options={{
              title: t(`common.tabs.${name}`),
              tabBarAccessibilityLabel: t(`common.tabs.${name}`),
              tabBarIcon: ({ color, focused }) => (
                <Icon size={24} color={color} strokeWidth={focused ? 2.4 : 1.5} />
              ),
            }}
          />
        ))}
    </Tab.Navigator>
  );
};

export default RoleTabs;
