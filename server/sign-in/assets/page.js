// The pages work without this script. It draws the six code boxes and stops a double tap.
const CODE_LENGTH = 6;

/** One real input lies over the boxes, so pasting and the keyboard's suggested code both work. */
function drawCodeBoxes(input) {
  const boxes = Array.from({ length: CODE_LENGTH }, () => document.createElement('span'));
  for (const box of boxes) box.setAttribute('aria-hidden', 'true');
  input.after(...boxes);
  input.parentElement.classList.add('boxed');

  function update() {
    input.value = input.value.replace(/\D/g, '').slice(0, CODE_LENGTH);
    boxes.forEach((box, index) => {
      box.textContent = input.value.charAt(index);
      box.classList.toggle('next', index === Math.min(input.value.length, CODE_LENGTH - 1));
    });
  }
  input.addEventListener('paste', () => input.select());
  input.addEventListener('input', update);
  update();
}

const codeInput = document.getElementById('code');
if (codeInput) drawCodeBoxes(codeInput);

// A second tap would cancel the first and arrive with a code that is already used.
document.addEventListener('submit', (event) => {
  if (document.querySelector('.busy')) event.preventDefault();
  else event.submitter?.classList.add('busy');
});
window.addEventListener('pageshow', () =>
  document.querySelector('.busy')?.classList.remove('busy'),
);
