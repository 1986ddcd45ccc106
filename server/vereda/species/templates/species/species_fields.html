{{ ui.csrf_input() }}
{{ fields.input(form.scientific_name, autocomplete="off", spellcheck="false", autofocus=not form.scientific_name.data) }}
{{ fields.input(form.author, autocomplete="off", spellcheck="false") }}
{{ fields.input(form.family, autocomplete="off", spellcheck="false") }}
