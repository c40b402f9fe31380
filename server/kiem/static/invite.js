const CODE_PATTERN = /^([A-Z0-9]{4})-?([A-Z0-9]{4})\b/;

function showInvite(firstHalf, secondHalf) {
  const codeElement = document.getElementById('code');
  const copyButton = document.getElementById('copy');
  codeElement.textContent = `${firstHalf}-${secondHalf}`;
  document.getElementById('open-app').href = `kiem://invite#${firstHalf}${secondHalf}`;
  document.getElementById('invite').hidden = false;

  copyButton.addEventListener('click', async () => {
    // The selection lets the user copy by hand when the browser denies clipboard access.
    getSelection().selectAllChildren(codeElement);
    await navigator.clipboard.writeText(codeElement.textContent);
    copyButton.textContent = copyButton.dataset.copied;
  });
}

const match = CODE_PATTERN.exec(location.hash.slice(1).toUpperCase());
if (match) showInvite(match[1], match[2]);
else document.getElementById('missing-code').hidden = false;
