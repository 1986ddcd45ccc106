{% set user_projects = list_user_memberships(get_user()) | map(attribute="project") | list %}
<aside class="sidebar">
  <div class="sidebar-top">
    <a class="brand" href="{{ url_for('console.show_home') }}">Vereda</a>
    <button class="button quiet menu-toggle" type="button" aria-label="{{ _('Menu') }}"
            aria-expanded="false" aria-controls="sidebar-menu" data-toggle-expanded>
      <span>{{ project.name if project }}</span>{{ ui.icon("menu") }}
    </button>
  </div>
  <div class="sidebar-menu" id="sidebar-menu">
    <details class="project-switcher" data-menu>
      <summary class="nav-link">
        <span>{{ project.name if project else _("Choose a project") }}</span>
        {{ ui.icon("unfold-more-horizontal") }}
      </summary>
      <div class="project-options">
        {% for option in user_projects %}
          <a class="nav-link" href="{{ url_for('overview.show_overview', project_id=option.id) }}"
             {% if option == project %}aria-current="true"{% endif %}>{{ option.name }}</a>
        {% endfor %}
        <a class="nav-link" href="{{ url_for('project_list.list_projects') }}">
          {{ ui.icon("view-grid-outline") }}{{ _("All projects") }}
        </a>
      </div>
    </details>
    {% if project %}
      <nav aria-label="{{ _('Project') }}">
        {% for entry in list_navigation_entries() %}
          <a class="nav-link" href="{{ url_for(entry.endpoint) }}"
             {% if entry.is_current() %}aria-current="page"{% endif %}>
            {{ ui.icon(entry.icon) }}{{ entry.label }}
          </a>
        {% endfor %}
      </nav>
    {% else %}
      <nav aria-label="{{ _('Projects') }}">
        {% for option in user_projects %}
          <a class="nav-link" href="{{ url_for('overview.show_overview', project_id=option.id) }}">
            {{ ui.icon("sprout-outline") }}{{ option.name }}
          </a>
        {% endfor %}
      </nav>
    {% endif %}
    <div class="sidebar-account">
      <a class="nav-link" href="{{ url_for('account.show_account') }}"
         {% if request.blueprint == "account" %}aria-current="page"{% endif %}>
        {{ ui.icon("account-circle-outline") }}{{ get_user().display_name }}
      </a>
      <form method="post" action="{{ url_for('entrance.sign_out') }}">
        {{ ui.csrf_input() }}
        <button class="nav-link">{{ ui.icon("logout") }}{{ _("Sign out") }}</button>
      </form>
    </div>
  </div>
</aside>
