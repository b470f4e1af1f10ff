export const spanish = {
  countries: 'ES MX AR CL CO PE UY EC',
  spellings: [
    [/(?<=.{2}c)ion$/, 'ión'],
    [/(?<=.{3}(?:er|log|graf))ia$/, 'ía'],
  ],
  words: {
    given: `
      adrián agustín alba alberto alejandra alejandro alfonso alicia álvaro amparo ana andrés
      ángel ángela ángeles antonio araceli beatriz belén blanca carlos carmen césar concepción
      cristina cristóbal diego dolores eduardo elena enrique esteban eva fabián felipe félix
      fermín fernando francisco gabriela gerardo germán gonzalo guillermo gustavo héctor hernán
      hugo ignacio iker iñaki inés inmaculada isabel iván jaime javier jesús joaquín jordi jorge
      josé josep juan julián julio leticia lourdes lucía luis manuel marcelo marcos maría mario
      marisol marta martín matías mauricio mercedes miguel mónica montserrat nicolás nieves noelia
      nuria óscar pablo paco patricio pedro pepe pilar rafael ramón raquel raúl ricardo roberto
      rocío rodrigo rosa rosario rubén salvador santiago sebastián sergio silvia sofía susana
      tomás verónica vicente víctor xavier yolanda`,
    surname: `
      aguilar álvarez benítez castillo castro costa cruz delgado díaz domínguez fernández flores
      gálvez garcía giménez gómez gonzález gutiérrez guzmán hernández herrera ibáñez jiménez león
      lópez marín márquez martínez medina méndez mendoza molina morales moreno muñoz navarro núñez
      ordóñez ortega ortiz peña pérez ramírez reyes ríos rivera rodríguez romero ruiz sáez sánchez
      santos serrano silva suárez torres vargas vásquez vázquez velázquez`,
    role: `
      abogada abogado administrador administrativa administrativo agente analista apoderado
      arquitecto asesor asesora asistente auxiliar catedrático comprador consejero consultor
      consultora contador coordinador coordinadora delegada directora diseñador diseñadora dueño
      ejecutiva ejecutivo encargado enfermera especialista fisioterapeuta fotógrafa fotógrafo
      fundador fundadora gerente gestor gestora ingeniera ingeniero investigador jefa jefe médico
      odontóloga odontólogo presidente procurador profesor profesora propietaria propietario
      psicóloga psicólogo representante responsable secretaria socia socio subdirector supervisora
      técnica técnico vendedor vendedora veterinario`,
    function: `
      administración área atención calidad comercial compañía compras comunicación cuentas
      desarrollo dirección diseño exportación finanzas gestión humanos logística mantenimiento
      mercadeo negocio negocios operaciones producción producto proyectos recursos ventas`,
    organisation: `
      abogados academia agencia asador asesores asesoría asociación autoescuela ayuntamiento banco
      bodega bodegas bufete cafetería carnicería carpintería cervecería clínica colegio
      comercializadora constructora consultores cooperativa despacho distribuciones distribuidora
      empresa escuela estudio fábrica farmacia federación ferretería floristería fundación
      gestoría gobierno grupo hermanos hostal imprenta inmobiliaria instituto joyería laboratorios
      librería mesón ministerio panadería papelería pastelería peluquería restaurante taberna
      taller talleres taquería tienda universidad`,
    trade: `
      alimentación alimentos belleza climatización comidas construcciones eléctrica electricidad
      electrónica energía estética fontanería industrias informática ingeniería instalaciones
      limpieza maquinaria metálicas moda montajes muebles pinturas plásticos publicidad química
      raciones reformas reparación reparaciones seguros servicios sistemas soluciones suministros
      tecnología tecnologías transportes viajes`,
    street: 'apartado avda avenida calle carretera colonia ctra paseo polígono',
    landmark: 'edificio nave oficina parcela piso planta',
    place: `
      bilbao bogotá buenos_aires españa guadalajara málaga méxico monterrey perú sevilla valencia
      zaragoza`,
    patter: `
      abierto cita desde domicilio horario lunes nuestra nuestro presupuesto reservas viernes`,
    rank: 'adjunta general',
    unit: 'delegación departamento dpto facultad',
  },
};
