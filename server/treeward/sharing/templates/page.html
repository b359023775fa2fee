<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ page.title }} · Treeward</title>
    <meta name="description" content="{{ page.description }}">
    <meta property="og:site_name" content="Treeward">
    <meta property="og:type" content="website">
    <meta property="og:url" content="{{ public_url }}{{ page.path }}">
    <meta property="og:title" content="{{ page.title }}">
    <meta property="og:description" content="{{ page.description }}">
    <meta property="og:image" content="{{ public_url }}{{ page.image_path }}">
    <meta property="og:image:alt" content="{{ page.title }}">
    <meta name="twitter:card" content="summary_large_image">
    <meta name="theme-color" content="#124820">
    <link rel="icon" href="{{ static_path }}/logo.svg" type="image/svg+xml">
    <link rel="stylesheet" href="{{ static_path }}/page.css">
  </head>
  <body>
    <header><img src="{{ static_path }}/logo.svg" alt="" width="38" height="38">Treeward</header>
    <main>
      <img class="picture" src="{{ page.image_path }}" alt="{{ page.title }}">
      <div class="content">
        {% if page.label %}
        <p class="label">{{ page.label }}</p>
        {% endif %}
        <h1 dir="auto">{{ page.title }}</h1>
        {% if page.scientific_name %}
        <p class="scientific-name" lang="la">{{ page.scientific_name }}</p>
        {% endif %}
        {% if page.status %}
        <p class="status">{{ page.status }}</p>
        {% endif %}
        <p class="description" dir="auto">{{ page.description }}</p>
        {% if page.highlight %}
        <p class="highlight">{{ page.highlight }}</p>
        {% endif %}
        {% if page.primary_link %}
        <a class="button" href="{{ page.primary_link.url }}">{{ page.primary_link.label }}</a>
        {% endif %}
        <a class="button" href="{{ app_url }}">{{ translate("openInApp") }}</a>
      </div>
    </main>
    <footer>{{ translate("about") }}</footer>
  </body>
</html>
