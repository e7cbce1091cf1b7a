import type { Component } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';

export const VIEWPORT_SIZE = { width: 390, height: 844 };
export const ROW_SIZE = { width: 390, height: 112 };

function reportLayoutOnMount(component: unknown, size: typeof ROW_SIZE) {
  const { prototype } = component as typeof Component<ViewProps>;
  prototype.componentDidMount = function (this: Component<ViewProps>) {
    const event = { nativeEvent: { layout: { x: 0, y: 0, ...size } }, persist() {} };
    this.props.onLayout?.(event as Parameters<NonNullable<ViewProps['onLayout']>>[0]);
  };
}

/**
 * The test renderer has no layout engine, and LegendList shows no row until `onLayout` has fired.
 * The presets' mock views therefore report a fixed size when they mount.
 */
export function emulateLayout() {
  reportLayoutOnMount(ScrollView, VIEWPORT_SIZE);
  reportLayoutOnMount(View, ROW_SIZE);
}
