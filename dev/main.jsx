import './preview/preview.css';

import { createRoot } from 'react-dom/client';

import { createPreviewControls } from './preview/createPreviewControls';
import { createPreviewServices } from './preview/createPreviewServices';
import { DesktopFrame } from './preview/DesktopFrame';
import { PhoneScreen } from './preview/PhoneScreen';

const MAX_PHONE_WIDTH = 600;

const root = createRoot(document.getElementById('root'));

// A wide window shows this same page in a phone-sized iframe, with the controls beside it.
if (window.innerWidth > MAX_PHONE_WIDTH) {
  root.render(<DesktopFrame />);
} else {
  const services = await createPreviewServices();
  window.previewControls = {
    ...createPreviewControls(services),
    setKeyboardVisible: isVisible =>
      root.render(<PhoneScreen services={services} isKeyboardVisible={isVisible} />),
  };
  root.render(<PhoneScreen services={services} />);
}
