for (const button of document.querySelectorAll('.stepper button')) {
  button.addEventListener('click', () => {
    button.form.elements.quantity.stepUp(Number(button.dataset.step));
  });
}
