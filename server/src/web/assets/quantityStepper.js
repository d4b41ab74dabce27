const totalOutput = document.querySelector('[data-totals]');
const totals = JSON.parse(totalOutput.dataset.totals);
const quantityField = document.querySelector('.stepper input');

function renderTotal() {
  totalOutput.value = totals[quantityField.valueAsNumber - 1] ?? totals[0];
}

quantityField?.addEventListener('input', renderTotal);

for (const button of document.querySelectorAll('.stepper button')) {
  button.addEventListener('click', () => {
    quantityField.stepUp(Number(button.dataset.step));
    renderTotal();
  });
}
