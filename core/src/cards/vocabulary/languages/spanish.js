export const spanish = {
  countries: 'ES MX AR CL CO PE UY EC',
  spellings: [
    [/(?<=.{2}c)ion$/, 'ión'],
    [/(?<=.{3}(?:er|log|graf))ia$/, 'ía'],
  ],
  words: {
    given: `
      adrián agustín alberto alejandra alejandro álvaro ana andrés ángel ángela antonio beatriz
      belén carlos carmen césar cristina cristóbal diego eduardo elena enrique fabián felipe félix
      fernando francisco gabriela germán gonzalo guillermo gustavo héctor hernán hugo ignacio inés
      iván javier jesús joaquín jordi jorge josé juan julián julio lucía luis manuel marcelo
      marcos maría mario marta martín matías mercedes miguel mónica montserrat nicolás nuria óscar
      pablo pedro pilar rafael ramón raúl ricardo roberto rocío rodrigo rosa rubén santiago
      sebastián sergio silvia sofía tomás verónica víctor`,
    surname: `
      aguilar álvarez benítez castillo castro costa cruz delgado díaz domínguez fernández flores
      gálvez garcía giménez gómez gonzález gutiérrez guzmán hernández herrera ibáñez jiménez león
      lópez marín márquez martínez medina méndez mendoza molina morales moreno muñoz navarro núñez
      ordóñez ortega ortiz peña pérez ramírez reyes ríos rivera rodríguez romero ruiz sáez sánchez
      santos serrano silva suárez torres vargas vásquez vázquez velázquez`,
    role: `
      abogada abogado administrador analista arquitecto asesor asesora asistente comprador
      consejero consultor consultora contador coordinador coordinadora delegada directora
      diseñador diseñadora dueño ejecutiva ejecutivo encargado especialista fundador fundadora
      gerente gestor ingeniera ingeniero jefa jefe médico profesor propietaria propietario
      representante secretaria socia socio técnica técnico vendedor`,
    function: `
      área atención calidad comercial compañía compras cuentas desarrollo dirección diseño
      finanzas gestión humanos logística mercadeo negocio negocios operaciones producto proyectos
      recursos ventas`,
    organisation: `
      agencia asesores asociación banco clínica consultores empresa fundación grupo hermanos
      instituto talleres universidad`,
    trade: `
      alimentos construcciones eléctrica electrónica energía industrias informática ingeniería
      maquinaria metálicas plásticos química seguros servicios sistemas soluciones tecnología
      tecnologías transportes`,
    street: 'avda avenida calle carretera colonia paseo polígono',
    landmark: 'edificio nave oficina piso planta',
    place: `
      bilbao bogotá buenos_aires españa guadalajara málaga méxico monterrey perú sevilla valencia
      zaragoza`,
    patter: 'desde nuestro',
  },
};
