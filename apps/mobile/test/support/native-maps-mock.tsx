import { Component } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

/** Moves at once, and reports the move as the native view does. */
export default class MapView extends Component {
  camera = this.props.initialCamera;

  getCamera = async () => this.camera;

  setCamera = (camera) => {
    this.camera = { ...this.camera, ...camera };
    this.props.onRegionChangeComplete();
  };

  animateCamera = this.setCamera;

  render() {
    return <View testID="MapView" instance={this} {...this.props} />;
  }
}

export class Marker extends Component {
  redraw = jest.fn();

  render() {
    return <View testID="Marker" instance={this} {...this.props} />;
  }
}

export const UrlTile = (props) => <View testID="UrlTile" {...props} />;
export const Polyline = (props) => <View testID="Polyline" {...props} />;
export const Polygon = (props) => <View testID="Polygon" {...props} />;
export const Circle = (props) => <View testID="Circle" {...props} />;
