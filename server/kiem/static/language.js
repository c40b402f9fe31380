document.getElementById('language').addEventListener('change', (event) => {
  // Assigning `search` keeps the fragment, which holds the code.
  location.search = `?lang=${event.target.value}`;
});

// A newer link opened in the same tab changes only the fragment, which loads nothing.
window.addEventListener('hashchange', () => location.reload());
