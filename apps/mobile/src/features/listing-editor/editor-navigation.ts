import { useNavigation, type CompositeNavigationProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootStackParamList } from '../../services/navigation-types';

export type EditorParamList = {
  Overview: undefined;
  Basics: undefined;
  Location: undefined;
  Hours: undefined;
  Closures: undefined;
  Menu: undefined;
  MenuItem: { itemId: string } | undefined;
  MenuPaste: undefined;
  MenuOrder: undefined;
};

type EditorNavigation = CompositeNavigationProp<
  NativeStackNavigationProp<EditorParamList>,
  NativeStackNavigationProp<RootStackParamList>
>;

export function useEditorNavigation(): EditorNavigation {
  return useNavigation<EditorNavigation>();
}

/** `routeName` is the screen that holds the form. */
export function getDraftKey(
  listingId: string,
  routeName: keyof (EditorParamList & RootStackParamList),
): string {
  return `${listingId}.${routeName}`;
}
