import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './App';
import { initializeI18n } from './i18n/language';
import './theme.css';

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');

await initializeI18n();

createRoot(container).render(
  <StrictMode>
    <App />
  </StrictMode>,
);
