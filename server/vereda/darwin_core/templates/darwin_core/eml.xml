<?xml version="1.0" encoding="UTF-8"?>
<eml:eml xmlns:eml="eml://ecoinformatics.org/eml-2.1.1"
         xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
         xsi:schemaLocation="eml://ecoinformatics.org/eml-2.1.1 http://rs.gbif.org/schema/eml-gbif-profile/1.2/eml.xsd"
         packageId="{{ project.id }}" system="Vereda" scope="system" xml:lang="en">
  <dataset>
    <title>{{ project.name }}</title>
    {% for role in ["creator", "metadataProvider"] %}
    <{{ role }}><individualName><surName>{{ contact.display_name }}</surName></individualName></{{ role }}>
    {% endfor %}
    <pubDate>{{ publication_date }}</pubDate>
    <language>en</language>
    <abstract>
      <para>Plants collected or photographed in the ethnobotanical study {{ project.name }}. {{ options.describe_withheld() }} {{ options.describe_generalizations() }}</para>
    </abstract>
    {% if options.license %}
    <intellectualRights>
      <para>This work is licensed under a <ulink url="{{ options.license.url }}"><citetitle>{{ options.license.name }}</citetitle></ulink>.</para>
    </intellectualRights>
    {% endif %}
    <contact>
      <individualName><surName>{{ contact.display_name }}</surName></individualName>
      <electronicMailAddress>{{ contact.email }}</electronicMailAddress>
    </contact>
  </dataset>
</eml:eml>
