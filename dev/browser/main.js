import { createRoot } from 'react-dom/client';
import mark from '../../mobile/assets/mark.svg';
import './desk.css';
import './page.css';
import { openTabStorage } from './tabStorage.js';

document.querySelector('link[rel=icon]').href = mark;

// On a desktop the page frames a second copy of itself, so that the app sees a phone's window.
const isDesktop = window.top === window && window.matchMedia('(min-width: 800px) and (min-height: 500px)').matches;
const openPhone = () => [import('./Phone.js'), openTabStorage(), ...[...document.fonts].map((font) => font.load())];
const [{ default: Preview }, storage] = await Promise.all(isDesktop ? [import('./Desk.js')] : openPhone());

createRoot(document.getElementById('root')).render(<Preview storage={storage} />);
