export default {
  plan: 'Tu plan',
  free: 'Gratis',
  monthly: '{{amount}} al mes',
  inUse: 'En uso',
  included: 'Sin coste',
  further: 'Cada propiedad adicional',
  rule: 'Al inicio de cada mes se emite una factura por las propiedades que tengas entonces. Las archivadas no cuentan.',
  invoices: 'Facturas',
  invoice: 'N.º {{number}} · {{amount}}',
  paid: 'Pagada',
  due: 'Pendiente',
  empty: {
    title: 'No hay facturas',
    message: 'No hay nada que pagar. Si hay facturas, aparecerán aquí.',
  },
};
