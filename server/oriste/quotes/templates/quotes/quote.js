const printButton = document.getElementById('print');
printButton.hidden = false;
printButton.addEventListener('click', () => window.print());

// Link previews send only a GET, and a prerendered page is hidden, so neither counts as a view.
function reportView() {
  if (document.visibilityState !== 'visible') return;
  document.removeEventListener('visibilitychange', reportView);
  navigator.sendBeacon(`${window.location.pathname}/view`);
}

document.addEventListener('visibilitychange', reportView);
reportView();
