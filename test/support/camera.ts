import { fireEvent, screen } from '@testing-library/react-native';

export async function scanBarcode(data: string, type = 'ean13'): Promise<void> {
  fireEvent(await screen.findByTestId('camera'), 'barcodeScanned', { data, type });
}

/** From Today: opens the camera, takes a photo and accepts it uncropped. */
export async function takeMealPhoto(): Promise<void> {
  fireEvent.press(await screen.findByRole('button', { name: 'Photograph a meal' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo', disabled: false }));
  fireEvent.press(await screen.findByRole('button', { name: 'Use photo' }));
}
