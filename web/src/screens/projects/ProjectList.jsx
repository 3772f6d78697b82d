import addIcon from '@material-design-icons/svg/filled/add.svg?raw';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/Button';
import Card from '../../components/Card';
import useValue from '../../hooks/useValue';
import NewProjectSheet from './NewProjectSheet';
import ProjectRow from './ProjectRow';
import shared from './Projects.module.css';

/** Every project, the most recently changed first. */
export default function ProjectList() {
  const {t} = useTranslation('projects');
  const projects = useValue('projects') ?? [];
  const openId = useValue('project.id');
  const [isCreating, setIsCreating] = useState(false);

  return (
    <Card
      title={t('title')}
      className={shared.filling}
      action={
        <Button icon={addIcon} onClick={() => setIsCreating(true)}>
          {t('list.new')}
        </Button>
      }>
      {projects.length === 0 && (
        <p className={shared.hint}>{t('list.empty')}</p>
      )}
      <ul aria-label={t('title')} className={shared.list}>
        {projects.map(project => (
          <ProjectRow
            key={project.id}
            project={project}
            isOpen={project.id === openId}
            hasOthers={projects.length > 1}
          />
        ))}
      </ul>
      {isCreating && <NewProjectSheet onClose={() => setIsCreating(false)} />}
    </Card>
  );
}
