import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../Controls/EmptyState';
import FloatingButton from '../../Controls/FloatingButton';
import QueryState from '../../Controls/QueryState';
import Screen from '../../Controls/Screen';
import SearchField from '../../Controls/SearchField';
import SectionedList from '../../Controls/SectionedList';
import TabHeader from '../../Controls/TabHeader';
import useControllers from '../../Hooks/useControllers';
import useFormat from '../../Hooks/useFormat';
import usePagedQuery from '../../Hooks/usePagedQuery';
import useToast from '../../Hooks/useToast';
import DeletePlantSheet from '../PlantRecord/DeletePlantSheet';
import PlantRecordSheet from '../PlantRecord/PlantRecordSheet';
import ProjectChoiceSheet from './ProjectChoiceSheet';
import RecordItem from './RecordItem';

const loadRecords = async ({ plants }, search, limit) => ({
  search,
  items: await plants.listPlants({ search, limit }),
  ...(await plants.countPlants({ search })),
});

const RecordsScreen = () => {
  const { t } = useTranslation();
  const controllers = useControllers();
  const { isToday } = useFormat();
  const showToast = useToast();
  const [search, setSearch] = useState('');

  const [openPlantId, setOpenPlantId] = useState(null);
  const [plantToDelete, setPlantToDelete] = useState(null);
  const [offeredProjects, setOfferedProjects] = useState(null);
  const { data, error, reload, loadMore } = usePagedQuery(
    (source, limit) => loadRecords(source, search, limit),
    [search],
  );

  const createRecord = async projectId => {
    setOfferedProjects(null);
    if (projectId) {
      // The search would otherwise hide the new record.
      setSearch('');
      setOpenPlantId(await controllers.plants.createPlant({ projectId }));
    }
  };

  const startRecord = async () => {
    const projects = await controllers.forms.listProjects();
    if (projects.length === 0) {
      showToast(t('records.noProject'), 'warning');
    } else if (projects.length === 1) {
      await createRecord(projects[0].id);
    } else {
      setOfferedProjects(projects);
    }
  };

  const renderList = ({
    items: plants,
    todayCount,
    totalCount,
    search: loadedSearch,
  }) => (
    <SectionedList
      hasFloatingButton
      sections={[
        {
          key: 'today',
          title: t('records.today'),
          detail: todayCount,
          items: plants.filter(plant => isToday(plant.createdAt)),
        },
        {
          key: 'earlier',
          title: t('records.earlier'),
          detail: totalCount - todayCount,
          items: plants.filter(plant => !isToday(plant.createdAt)),
        },
      ]}
      renderItem={plant => (
        <RecordItem
          plant={plant}
          onOpen={setOpenPlantId}
          onDelete={setPlantToDelete}
        />
      )}
      onEndReached={loadMore}
      empty={
        loadedSearch.trim() ? (
          <EmptyState
            title={t('records.noMatchTitle', { search: loadedSearch.trim() })}
            message={t('records.noMatchMessage')}
          />
        ) : (
          <EmptyState
            title={t('records.emptyTitle')}
            message={t('records.emptyMessage')}
          />
        )
      }
    />
  );

  const isSearchable =
    data && (data.totalCount > 0 || data.search !== '' || search !== '');

  return (
    <Screen>
      <TabHeader title={t('records.title')}>
        {isSearchable && (
          <SearchField
            isOnHeader
            value={search}
            onChangeText={setSearch}
            placeholder={t('records.search')}
          />
        )}
      </TabHeader>
      {data ? renderList(data) : <QueryState error={error} onRetry={reload} />}
      <FloatingButton title={t('records.newRecord')} onPress={startRecord} />
      {offeredProjects && (
        <ProjectChoiceSheet projects={offeredProjects} onClose={createRecord} />
      )}
      {openPlantId && (
        <PlantRecordSheet
          plantId={openPlantId}
          onClose={() => setOpenPlantId(null)}
        />
      )}
      {plantToDelete && (
        <DeletePlantSheet
          plant={plantToDelete}
          onClose={() => setPlantToDelete(null)}
        />
      )}
    </Screen>
  );
};

export default RecordsScreen;
