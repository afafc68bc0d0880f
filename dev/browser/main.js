import { createRoot } from 'react-dom/client';
import mark from '../../mobile/assets/mark.svg';
import './desk.css';
import './page.css';

document.querySelector('link[rel=icon]').href = mark;

// On a desktop the page frames a second copy of itself, so that the app sees a phone's window.
const isDesktop = window.top === window && window.matchMedia('(min-width: 800px) and (min-height: 500px)').matches;
const { default: Preview } = await (isDesktop ? import('./Desk.js') : import('./Phone.js'));

createRoot(document.getElementById('root')).render(<Preview />);
